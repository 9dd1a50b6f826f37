import type * as Zustand from 'zustand'

const zustand = jest.requireActual<typeof Zustand>('zustand')
const stores: Zustand.StoreApi<unknown>[] = []

const createTrackedStore = (initializer: Zustand.StateCreator<unknown>) => {
  const store = zustand.create(initializer)
  stores.push(store)
  return store
}

/** zustand's `create`, in its plain and curried forms, which also registers the store for `resetStores`. */
export const create = (initializer?: Zustand.StateCreator<unknown>) =>
  initializer ? createTrackedStore(initializer) : createTrackedStore

export const resetStores = () => stores.forEach((store) => store.setState(store.getInitialState(), true))
