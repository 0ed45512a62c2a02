import { MAX_OPERATOR_QUERY_LENGTH } from '@adey/core';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextField } from '../TextField';

interface SearchFieldProps {
  label: string;
  /** The initial text. */
  value: string;
  /** Called once typing pauses. */
  onChange: (value: string) => void;
}

const DEBOUNCE_MS = 250;

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const [text, setText] = useState(value);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function changeText(newText: string): void {
    setText(newText);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onChange(newText), DEBOUNCE_MS);
  }

  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      icon={Search}
      value={text}
      onChangeText={changeText}
      maxLength={MAX_OPERATOR_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
