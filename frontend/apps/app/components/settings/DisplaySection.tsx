import type { ReactElement } from "react"

import { Section } from "@/components/kit/Section"
import { Segmented } from "@/components/kit/Segmented"
import { languageNames } from "@/lib/i18n/strings"
import { useAppearance } from "@/lib/preferences/appearance"

import { useT } from "./strings"

const themes = ["system", "light", "dark"] as const

export function DisplaySection(): ReactElement {
  const t = useT()
  const appearance = useAppearance()
  return (
    <Section padded title={t("display")}>
      <Segmented
        label={t("language")}
        value={appearance.language}
        onChange={language => useAppearance.setState({ language })}
        options={[
          { value: "system", label: t("system") },
          { value: "ja", label: languageNames.ja },
          { value: "en", label: languageNames.en },
        ]}
      />
      <Segmented
        label={t("theme")}
        value={appearance.theme}
        onChange={theme => useAppearance.setState({ theme })}
        options={themes.map(value => ({ value, label: t(value) }))}
      />
    </Section>
  )
}
