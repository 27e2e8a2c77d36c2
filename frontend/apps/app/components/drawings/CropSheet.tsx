import { updateItems } from "@sitenote/notebook/edit/items"
import type { Box } from "@sitenote/notebook/geometry/box"
import type { ItemOf } from "@sitenote/notebook/items/item"
import { type ReactElement, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import { Button } from "@/components/kit/Button"
import { Sheet } from "@/components/kit/Sheet"
import { SHEET_MAX_WIDTH } from "@/components/kit/SheetContext"
import { MediaImage } from "@/components/media/MediaImage"
import { type Corner, CORNERS, moveCorner } from "@/lib/drawings/crop"
import { WHOLE_PICTURE } from "@/lib/drawings/picture-placement"
import { useT } from "@/lib/drawings/strings"
import { useEditor, usePageId } from "@/lib/editor/context"
import { useCommon } from "@/lib/i18n/common"

const HANDLE_DP = 48
const STEP = 0.05

interface HandleProps {
  corner: Corner
  left: number
  top: number
  onDrag: (dx: number, dy: number) => void
  /** For a screen reader: 1 moves the corner outwards, and -1 inwards. */
  onStep: (direction: number) => void
}

function Handle({ corner, left, top, onDrag, onStep }: HandleProps): ReactElement {
  const t = useT()
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .withTestId(`crop-${corner}`)
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY))
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t(corner)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={event =>
          onStep(event.nativeEvent.actionName === "increment" ? 1 : -1)
        }
        className="absolute size-12 items-center justify-center"
        style={{ left, top }}
      >
        <View className="size-6 rounded-full border-2 border-background bg-primary" />
      </View>
    </GestureDetector>
  )
}

interface CropSheetProps {
  picture: ItemOf<"picture">
  onClose: () => void
}

/** Cropping only hides: the original stays whole, and the crop can be widened again. */
export function CropSheet({ picture, onClose }: CropSheetProps): ReactElement {
  const t = useT()
  const common = useCommon()
  const editor = useEditor()
  const pageId = usePageId()
  const window = useWindowDimensions()
  const [crop, setCrop] = useState<Box>(picture.crop)
  const room = Math.min(window.width, SHEET_MAX_WIDTH) - 2 * HANDLE_DP
  const scale = Math.min(room / picture.widthPt, (window.height * 0.45) / picture.heightPt)
  const width = picture.widthPt * scale
  const height = picture.heightPt * scale
  const move = (corner: Corner, dx: number, dy: number) =>
    setCrop(now => moveCorner(now, corner, dx, dy))
  const outwards = (edge: keyof Box) => (edge.startsWith("min") ? -STEP : STEP)
  const margins = {
    borderLeftWidth: crop.minX * width,
    borderTopWidth: crop.minY * height,
    borderRightWidth: (1 - crop.maxX) * width,
    borderBottomWidth: (1 - crop.maxY) * height,
  }

  function save(): void {
    if (editor.commit(updateItems(pageId, [picture], { kind: "picture", crop }))) onClose()
  }

  return (
    <Sheet open onClose={onClose} title={t("crop")}>
      <View className="self-center p-6">
        <View style={{ width, height }}>
          <MediaImage mediaId={picture.mediaId} contentFit="fill" className="flex-1" />
          <View className="absolute inset-0 border-background opacity-70" style={margins} />
        </View>
        {(Object.keys(CORNERS) as Corner[]).map(corner => {
          const [across, down] = CORNERS[corner]
          return (
            <Handle
              key={corner}
              corner={corner}
              left={crop[across] * width}
              top={crop[down] * height}
              onDrag={(dx, dy) => move(corner, dx / width, dy / height)}
              onStep={way => move(corner, way * outwards(across), way * outwards(down))}
            />
          )
        })}
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          label={t("wholePicture")}
          onPress={() => setCrop(WHOLE_PICTURE)}
        />
        <Button className="flex-1" label={common("done")} onPress={save} />
      </View>
    </Sheet>
  )
}
