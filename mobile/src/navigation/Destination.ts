import type { ComponentType } from 'react'

import type { IconName } from '@/components/Icon'

import type { HomeParamList } from './routes'

/** A tab or a drawer row. */
export interface Destination {
  name: keyof HomeParamList
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen takes the props of its own route
  component: ComponentType<any>
  icon: IconName
  label: string
}
