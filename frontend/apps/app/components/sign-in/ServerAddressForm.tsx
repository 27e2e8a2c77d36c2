import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"

import { Button } from "@/components/kit/Button"
import { FormTextField } from "@/components/kit/FormTextField"
import { useConnection } from "@/lib/account/connection"
import { parseServerAddress } from "@/lib/account/server-address"
import { fetchDirectories } from "@/lib/account/sign-in"
import { errorMessage } from "@/lib/i18n/errors"

import { useT } from "./strings"

interface ServerAddressFormProps {
  initial: string
  onDone: () => void
}

/** Remembers an address only once a server of ours has answered at it. */
export function ServerAddressForm({ initial, onDone }: ServerAddressFormProps): ReactElement {
  const t = useT()
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { address: initial },
  })

  const submit = handleSubmit(async ({ address }) => {
    const parsed = parseServerAddress(address)
    if (typeof parsed === "string") return setError("address", { message: t(parsed) })
    await fetchDirectories(parsed.serverUrl).then(
      () => {
        useConnection.setState(parsed)
        onDone()
      },
      (error: { code?: string }) => {
        const unreachable = error.code === "offline" || error.code === "timeout"
        setError("address", { message: unreachable ? errorMessage(error) : t("notOurServer") })
      }
    )
  })

  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="address"
        label={t("serverAddress")}
        hint={t("serverHint")}
        placeholder="notes.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t("connect")} busy={formState.isSubmitting} onPress={() => void submit()} />
    </View>
  )
}
