import type { Failure } from "@sitenote/client/media/failure"
import type { Box } from "@sitenote/notebook/geometry/box"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/kit/Icon"
import { Text } from "@/components/kit/Text"
import { useT } from "@/lib/drawings/strings"
import { errorMessage } from "@/lib/i18n/errors"

import { covering } from "./Clip"

const CARD_DP = 480
/** A colleague's event may name a file before their device has announced it. */
const NOT_ARRIVED = ["media_not_ready", "not_found"]

/** Stands where a drawing will be, and says why it is not there yet. */
export function Placeholder({ box, failure }: { box: Box; failure: Failure | null }): ReactElement {
  const t = useT()
  const waiting = NOT_ARRIVED.includes(failure?.code ?? "") && t("waiting")
  const offline = failure?.code === "offline" && t("notOnDevice")
  return (
    <View style={covering(box, CARD_DP).style} className="items-center justify-center bg-paper p-4">
      <View className="absolute inset-0 bg-desk opacity-20" />
      {failure && (
        <View className="items-center gap-2 rounded-lg bg-background p-4">
          <Icon name={waiting || offline ? "cloud-clock-outline" : "alert-circle-outline"} />
          <Text role="status" className="text-center">
            {waiting || offline || errorMessage(failure)}
          </Text>
        </View>
      )}
    </View>
  )
}
