import { Redirect } from "expo-router"
import { maybeCompleteAuthSession } from "expo-web-browser"
import type { ReactElement } from "react"

// In a browser this route is the directory's pop-up coming back. Its opener closes it.
const handedOver = maybeCompleteAuthSession().type === "success"

export default function SignInReturnRoute(): ReactElement | null {
  return handedOver ? null : <Redirect href="/" />
}
