import {createContext, useContext, type Context} from 'react';
import type {AppServices} from '../../../services';
import type {PlatformComponents} from '../../../services/interfaces';

export const ServicesContext = createContext<AppServices | undefined>(
  undefined,
);

export const PlatformComponentsContext = createContext<
  PlatformComponents | undefined
>(undefined);

/** Throws when no ancestor provides `context`. */
export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error(`${contextName} has no provider`);
  }
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function usePlatformComponents(): PlatformComponents {
  return useRequiredContext(
    PlatformComponentsContext,
    'PlatformComponentsContext',
  );
}
