import type {IncomingMessage, ServerResponse} from 'node:http';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {AppError, toAppError} from '../../../models';
import type {BridgeMessage, BridgeRequest} from '../bridgeProtocol';
import {createBridgeMethods} from './bridgeMethods';

export function createBridgeMiddleware(
  rootDirectory: string,
): (request: IncomingMessage, response: ServerResponse) => Promise<void> {
  return async (request, response) => {
    // Other pages in the developer's browser can reach loopback too.
    if (request.headers.origin !== `http://${request.headers.host}`) {
      response.writeHead(403).end();
      return;
    }
    const sendMessage = (message: BridgeMessage): boolean =>
      response.write(`${JSON.stringify(message)}\n`);
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    response.setHeader('Content-Type', 'application/x-ndjson');
    try {
      const {workspace, method, args} = (await json(request)) as BridgeRequest;
      if (!/^[\w-]+$/.test(workspace)) {
        throw new AppError(
          'input/invalid',
          `workspace must match [\\w-]+, received ${workspace}`,
        );
      }
      const methods = createBridgeMethods(join(rootDirectory, workspace), {
        signal: controller.signal,
        onProgress: fraction => sendMessage({type: 'progress', fraction}),
      });
      sendMessage({
        type: 'result',
        value: await methods[method](...(args as never[])),
      });
    } catch (error) {
      const {code, message} = toAppError(error);
      sendMessage({type: 'error', code, message});
    }
    response.end();
  };
}
