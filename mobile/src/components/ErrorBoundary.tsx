import { Component, type PropsWithChildren, type ReactNode } from 'react'

import { deletePersistedQueries } from '@/services/queryPersistence'
import { resolveConfirmation } from '@/stores/confirmationStore'

import CrashRecoveryView from './CrashRecoveryView'

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void
}

interface ErrorBoundaryState {
  hasCrashed: boolean
}

/** Reports a render error and offers to mount its children again. React has no hook for this. */
class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasCrashed: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true }
  }

  componentDidCatch(error: unknown): void {
    resolveConfirmation(false)
    this.props.onError(error)
  }

  remountChildren = async (): Promise<void> => {
    // Cached data that caused the error would cause it again before any refetch could replace it.
    await deletePersistedQueries().catch(this.props.onError)
    this.setState({ hasCrashed: false })
  }

  render(): ReactNode {
    return this.state.hasCrashed ? <CrashRecoveryView onRestart={this.remountChildren} /> : this.props.children
  }
}

export default ErrorBoundary
