import zlib from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import morgan from 'morgan';
import { config } from './config.js';
import { notFound } from './errors.js';
import { answerErrors } from './middleware/answerErrors.js';
import { browserApp } from './middleware/browserApp.js';
import { refuseOversized } from './middleware/refuseOversized.js';
import { importFolder } from './utils/importFolder.js';

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

// The route's pattern and not its address, which can hold what someone searched for.
const requestLine = (tokens, request, response) =>
  `${tokens.date(request, response, 'iso')} ${request.ip} ${request.method} ${request.route?.path ?? '-'} ${response.statusCode} ${tokens['response-time'](request, response)} ms`;

/** Every controller's routes. Fixed paths come first, so that `/x/submit` is not taken for `/x/:id`. */
export const routeTable = async () =>
  (await importFolder('controllers')).flatMap((controller) => controller.default).sort((a, b) => a.path.split(':').length - b.path.split(':').length);

// A router tries its routes one by one, so there is one for each first part of the path.
const dispatcher = (routes) => {
  const areaOf = (path) => path.split('/')[1];
  const routers = new Map(routes.map(({ path }) => [areaOf(path), express.Router()]));
  for (const { method, path, handler } of routes) routers.get(areaOf(path))[method](path, handler);
  return (request, response, next) => {
    const router = routers.get(areaOf(request.path));
    return router ? router(request, response, next) : next();
  };
};

export const createApp = async () => {
  const api = express.Router();
  api.use(compression({ threshold: 4096, level: 1, brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } } }));
  api.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  api.use(refuseOversized);
  api.use(dispatcher(await routeTable()));
  api.use(() => {
    throw notFound('Route');
  });

  const app = express().set('etag', false).set('trust proxy', config.trustProxy);
  app.use(helmet({ contentSecurityPolicy }));
  if (config.logRequests) app.use(morgan(requestLine));
  return app.use('/api', api).use(browserApp()).use(answerErrors);
};
