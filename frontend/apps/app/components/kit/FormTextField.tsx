import type { ReactElement } from "react"
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form"

import { TextField, type TextFieldProps } from "./TextField"

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A text field bound to react-hook-form. `error`, if given, replaces the resolver's wording. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error && (error ?? fieldState.error.message)}
      {...props}
    />
  )
}
