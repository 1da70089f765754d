import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from '@/domain/limits';
import { parseNumberInput, type NumberRule } from '@/domain/numberInput';
import { useFormatter } from './useFormatter';

export type NumberFieldState = {
  text: string;
  /** The parsed text, or null while it violates the rule. */
  value: number | null;
  unit: string | undefined;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  /** Adds `delta` to the value, within the rule's range. */
  stepValue: (delta: number) => void;
  /** Returns `value` and, when it is null, shows the error message until the text changes. */
  validateValue: () => number | null;
};

/** Holds the text of a `NumberField` and validates it against `rule`. */
export function useNumberField(
  initialValue: number,
  rule: NumberRule,
  unit?: string,
): NumberFieldState {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatter();
  const [text, setText] = useState(formatInputNumber(initialValue));
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const value = parseNumberInput(text, rule);

  const rangeMessage = t(
    rule.isInteger ? 'common.field.integerRange' : 'common.field.decimalRange',
    {
      min: formatInputNumber(rule.min),
      max: unit ? `${formatInputNumber(rule.max)} ${unit}` : formatInputNumber(rule.max),
    },
  );

  function changeText(newText: string) {
    setText(newText);
    setIsErrorVisible(false);
  }

  return {
    text,
    value,
    unit,
    errorMessage: isErrorVisible ? rangeMessage : undefined,
    changeText,
    stepValue: (delta) =>
      changeText(formatInputNumber(clamp((value ?? initialValue) + delta, rule))),
    validateValue() {
      setIsErrorVisible(value === null);
      return value;
    },
  };
}
