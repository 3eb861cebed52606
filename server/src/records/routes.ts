import { deleteCemetery, listCemeteries } from '@cemetery/core/api/accounts';
import { DONE } from '@cemetery/core/api/endpoint';
import { fold } from '@cemetery/core/text/fold';
import { Problem } from '../http/problem';
import type { Routes } from '../http/routes';
import { heldByNoOther } from '../photos/holdings';
import type { Services } from '../services';
import { cemeteriesOf, readDetails, revokeMembers } from '../team/membership';

export function cemeteryRoutes(routes: Routes, { db, cemeteries, photos }: Services): void {
  routes.signedIn(listCemeteries, async (_query, { userId }) => ({
    cemeteries: await cemeteriesOf(db, userId),
  }));

  routes.signedIn(deleteCemetery, async ({ cemeteryId, name }, { userId }) => {
    const orphans = await cemeteries.lockAs(userId, cemeteryId, 'settings', async ({ trx }) => {
      if (!name.trim() || fold(name) !== fold((await readDetails(trx, cemeteryId)).name)) {
        throw new Problem(
          400,
          'wrong-name',
          'That is not the cemetery’s name, so nothing was deleted.',
        );
      }
      const storageKeys = await heldByNoOther(trx, cemeteryId);
      await revokeMembers(trx, { cemeteryId });
      await trx.deleteFrom('cemeteries').where('id', '=', cemeteryId).execute();
      return storageKeys;
    });
    for (const storageKey of orphans) await photos.remove(storageKey);
    return DONE;
  });
}
