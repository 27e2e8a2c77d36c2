import type { ReactElement } from "react"
import { View } from "react-native"

import { Avatar } from "@/components/kit/Avatar"
import { Badge } from "@/components/kit/Badge"
import { Text } from "@/components/kit/Text"
import { useAccountNames } from "@/lib/account/strings"
import { useOrganization, useUser } from "@/lib/sync/hooks"

import { useT } from "./strings"

export function AccountCard(): ReactElement {
  const t = useT()
  const nameOf = useAccountNames()
  const user = useUser()
  const organization = useOrganization()
  return (
    <View className="flex-row gap-4 px-1 pt-2">
      <Avatar name={user.displayName} size={56} />
      <View className="flex-1 gap-0.5">
        <Text variant="title">{user.displayName}</Text>
        <Text variant="caption">{user.email}</Text>
        <Text variant="caption">{organization.name}</Text>
        <View className="mt-2 flex-row flex-wrap gap-2">
          <Badge label={nameOf(user.role)} />
          <Badge label={t("edition", { name: nameOf(user.edition) })} />
        </View>
      </View>
    </View>
  )
}
