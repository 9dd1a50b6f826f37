import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const PhotoViewerScreen = (): ReactNode => <Screen title="PhotoViewer" />

export default PhotoViewerScreen
