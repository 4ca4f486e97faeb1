import type {Page, Route} from 'playwright-core';
import {BRIDGE_ROUTE} from '../preview/bridgeProtocol';

/** Passes each call of the bridge's `method` to `handleRoute`. A call that it does not answer stays pending. */
export function interceptBridgeMethod(
  page: Page,
  method: string,
  handleRoute: (route: Route) => unknown,
): Promise<unknown> {
  return page.route(`**${BRIDGE_ROUTE}`, route =>
    route.request().postDataJSON().method === method
      ? handleRoute(route)
      : route.continue(),
  );
}
