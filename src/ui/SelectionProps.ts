export interface SelectionOption<Value> {
  value: Value;
  title: string;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  accessibilityLabel: string;
  options: readonly SelectionOption<Value>[];
  /** Undefined if no option is selected. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}
