import {useContext, type Context} from 'react';

export const useRequiredContext = <Value>(
  context: Context<Value | null>,
  providerName: string,
): Value => {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`No ${providerName} is mounted above this component`);
  }
  return value;
};
