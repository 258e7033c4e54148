import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';

const styles = StyleSheet.create({
  note: {marginTop: 4},
});

export interface FieldFrameProps {
  label: string;
  required?: boolean;
  hint?: string;
  /** Translated text. It replaces the hint. */
  error?: string;
}

/** The label above a form control and the hint or error below it. */
export const FieldFrame = ({
  label,
  required,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>) => (
  <View>
    <Text variant="caption" bold color="secondaryText" aria-hidden>
      {label}
      {required && (
        <Text variant="caption" bold color="danger">
          {' *'}
        </Text>
      )}
    </Text>
    {children}
    {error ? (
      <Text
        variant="caption"
        color="danger"
        role="alert"
        aria-live="polite"
        style={styles.note}>
        {error}
      </Text>
    ) : null}
    {hint && !error ? (
      <Text variant="caption" color="secondaryText" style={styles.note}>
        {hint}
      </Text>
    ) : null}
  </View>
);
