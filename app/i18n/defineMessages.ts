interface Message {
  id: string;
  defaultMessage: string;
}

/**
 * Like react-intl's function of this name, which FormatJS's extractor looks for.
 * That one rejects ICU arguments unless each is declared again as a type.
 */
export const defineMessages = <Key extends string>(
  messages: Record<Key, Message>,
): Record<Key, Message> => messages;
