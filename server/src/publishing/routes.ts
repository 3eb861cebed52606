import { storageKeyField } from '@cemetery/core/api/photos';
import {
  getPublishing,
  publish,
  searchPublic,
  unpublish,
  type Publishing,
} from '@cemetery/core/api/publishing';
import { LIMITS } from '@cemetery/core/limits';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Problem, sendProblem } from '../http/problem';
import { rateLimit } from '../http/rateLimits';
import { schemaOf, type Routes } from '../http/routes';
import type { Services } from '../services';
import { requireAbility } from '../team/membership';
import type { Edition } from './edition';
import { messagePage, searchPage } from './page';
import { Editions, pageState, publishPage, unpublishPage, type PageState } from './publicPages';
import { styleSheet } from './style';

const SEARCHES_PER_MINUTE = 120;
const PHOTOS_PER_MINUTE = 600;

const pageParams = z.object({ slug: z.string() });
const photoParams = pageParams.extend({ key: storageKeyField });
/** A mistyped link still opens the page. */
const pageQuery = z.object({
  surname: z
    .string()
    .catch('')
    .transform((text) => text.trim().slice(0, LIMITS.shortText)),
  page: searchPublic.request.shape.page.catch(1),
});

type Params<Schema extends z.ZodType> = { Params: z.output<Schema> };

function keeperRoutes(routes: Routes, { db, cemeteries, settings }: Services): void {
  const describe = ({ path, publication }: PageState): Publishing => ({
    address: (settings.publicUrl ?? '') + path,
    publication,
  });

  routes.signedIn(getPublishing, async ({ cemeteryId }, { userId }) => {
    await requireAbility(db, userId, cemeteryId, 'publish');
    return describe(await pageState(db, cemeteryId));
  });

  routes.signedIn(publish, ({ cemeteryId }, { userId }) =>
    cemeteries.lockAs(userId, cemeteryId, 'publish', async ({ trx, ledger }) =>
      describe(await publishPage(trx, await ledger())),
    ),
  );

  // Taking the page down needs no plan.
  routes.signedIn(unpublish, ({ cemeteryId }, { userId }) =>
    cemeteries.lockAs(userId, cemeteryId, 'settings', async ({ trx }) =>
      describe(await unpublishPage(trx, cemeteryId)),
    ),
  );
}

/** No reply may be reused unasked, or it would outlive an unpublishing. */
function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.header('cache-control', 'no-cache').type('text/html; charset=utf-8').send(html);
}

function visitorRoutes({ app }: Routes, services: Services, webRoot: string | undefined): void {
  const editions = new Editions(services.db);
  const style = styleSheet(webRoot);
  const searches = { rateLimit: rateLimit(services.settings, SEARCHES_PER_MINUTE) };
  const editionAt = async (slug: string): Promise<Edition> => {
    const edition = await editions.current(slug.toLowerCase());
    if (edition) return edition;
    const message = 'No cemetery has a page at this address. Check it, or ask the cemetery.';
    throw new Problem(404, 'not-found', message);
  };

  for (const path of ['/public/:slug', '/public/:slug/']) {
    app.get<Params<typeof pageParams> & { Querystring: z.output<typeof pageQuery> }>(
      path,
      {
        schema: { hide: true, querystring: pageQuery },
        config: searches,
        errorHandler: (error, request, reply) => {
          if (!(error instanceof Problem)) return sendProblem(error, request, reply);
          void sendPage(reply.status(error.statusCode), messagePage(style, error.message));
        },
      },
      async ({ params, query }, reply) =>
        sendPage(reply, searchPage(style, await editionAt(params.slug), query.surname, query.page)),
    );
  }

  app.get<Params<typeof pageParams> & { Querystring: z.output<typeof searchPublic.request> }>(
    searchPublic.path,
    { schema: { ...schemaOf(searchPublic), params: pageParams }, config: searches },
    async ({ params, query }, reply) => {
      reply.header('cache-control', 'no-cache');
      return (await editionAt(params.slug)).search(query.surname, query.page);
    },
  );

  app.get<Params<typeof photoParams>>(
    '/public/:slug/photos/:key',
    {
      schema: { summary: 'A JPEG that the current snapshot shows.', params: photoParams },
      config: { rateLimit: rateLimit(services.settings, PHOTOS_PER_MINUTE) },
    },
    async ({ params: { slug, key } }, reply) => {
      if (!(await editionAt(slug)).showsPhoto(key)) {
        throw new Problem(404, 'not-found', 'The page shows no such photo.');
      }
      const jpeg = await services.photos.read(key);
      return reply.type('image/jpeg').header('cache-control', 'no-cache').send(jpeg);
    },
  );
}

export function publishingRoutes(routes: Routes, services: Services, webRoot?: string): void {
  keeperRoutes(routes, services);
  visitorRoutes(routes, services, webRoot);
}
