import { type Context, useContext } from 'react';

export const useRequiredContext = <Value>(
  context: Context<Value | null>,
): Value => {
  const value = useContext(context);
  if (value === null) {
    throw new Error('The context has no provider above this component');
  }
  return value;
};
