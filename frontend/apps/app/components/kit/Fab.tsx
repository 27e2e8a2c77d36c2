import type { ReactElement } from "react"

import { IconButton, type IconButtonProps } from "./IconButton"

/** Space to leave at the end of a list that a `Fab` floats over. */
export const FAB_CLEARANCE = 96

/** A screen's main action, floating within reach of the thumb. */
export function Fab(props: IconButtonProps): ReactElement {
  return (
    <IconButton
      tone="inverse"
      className="absolute bottom-5 right-5 size-16 bg-primary active:bg-primary active:opacity-75"
      {...props}
    />
  )
}
