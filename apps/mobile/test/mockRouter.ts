import { useEffect } from 'react'

export type RouteParams = Record<string, string | string[]>
type RemovalGuard = (event: { data: { action: object } }) => void

let routeParams: RouteParams = {}
let removalGuard: RemovalGuard | null = null

/** Records the navigation of a screen under renderScreen. */
export const mockRouter = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  back: jest.fn(),
  dismiss: jest.fn(),
  dismissTo: jest.fn(),
  dismissAll: jest.fn(),
  setParams: jest.fn(),
}

export function resetMockRouter(params: RouteParams): void {
  routeParams = params
  Object.values(mockRouter).forEach((method) => method.mockClear())
}

const router = {
  ...mockRouter,
  canGoBack: () => true,
  canDismiss: () => true,
  back: () => (removalGuard ? removalGuard({ data: { action: {} } }) : mockRouter.back()),
}

const navigation = {
  dispatch: () => mockRouter.back(),
  setOptions: () => undefined,
  addListener: () => () => undefined,
}

function Redirect({ href }: { href: unknown }) {
  useEffect(() => void mockRouter.replace(href), [href])
  return null
}

function usePreventRemove(isPrevented: boolean, guard: RemovalGuard): void {
  useEffect(() => {
    removalGuard = isPrevented ? guard : null
    return () => {
      removalGuard = null
    }
  })
}

/** Replaces `expo-router` and `expo-router/react-navigation`, which are slow to load. */
export const routerModule = {
  router,
  Redirect,
  usePreventRemove,
  useRouter: () => router,
  useNavigation: () => navigation,
  useLocalSearchParams: () => routeParams,
  useGlobalSearchParams: () => routeParams,
  useIsFocused: () => true,
  useFocusEffect: (effect: () => undefined | (() => void)) => useEffect(effect, [effect]),
}
