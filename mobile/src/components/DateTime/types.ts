/** Shared by the native and the browser implementation. */
export interface PickupTimeInputProps {
  value: Date;
  onChange: (value: Date) => void;
  invalid: boolean;
}
