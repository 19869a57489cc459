export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange: (date: string | null) => void;
  /** It can be cleared again. */
  optional?: boolean;
  invalid?: boolean;
}
