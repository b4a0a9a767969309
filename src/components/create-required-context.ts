import { type Context, createContext, useContext } from 'react';

/** Creates a context, and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} was read outside its provider`);
    return value;
  }

  return [context, useRequiredContext];
}
