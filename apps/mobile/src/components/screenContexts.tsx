import { createContext, type ReactNode } from 'react'

export const ScreenBannerContext = createContext<ReactNode>(null)

export type GetErrorMessage = (error: unknown) => string

export const getGenericErrorMessage: GetErrorMessage = () =>
  'Something went wrong. Please try again.'

export const ErrorMessageContext = createContext(getGenericErrorMessage)

type Props = { banner: ReactNode; children: ReactNode }

/** Shows `banner` at the top of every descendant ScreenLayout. */
export function ScreenBannerProvider({ banner, children }: Props) {
  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>
}
