import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { countOf } from '@cemetery/core/text/phrases';
import { issueResetPath, RESET_HOURS } from '../accounts/resets';
import { findUser } from '../accounts/users';
import { backUp, stampedFolder } from '../backups/backUp';
import { restore } from '../backups/restore';
import { DATABASE_FILE, usingDatabase } from '../database/open';
import { OperatorError, originOf, type Settings } from '../settings';

type Command = (settings: Settings, argument?: string) => Promise<void>;

/** Run from the wrong folder, a command would otherwise make an empty database and work on that. */
function requireDatabase({ databaseUrl, dataDir }: Settings): void {
  if (databaseUrl || existsSync(join(dataDir, DATABASE_FILE))) return;
  throw new OperatorError(
    `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
  );
}

function warnOfMissing(photos: number): void {
  if (photos > 0) console.error(`${countOf(photos, 'photo')} could not be found.`);
}

export const COMMANDS = new Map<string, Command>(
  Object.entries<Command>({
    async backup(settings, target) {
      requireDatabase(settings);
      const { folder, missingPhotos } = await backUp(
        settings,
        target ? resolve(target) : stampedFolder(settings, 'manual'),
      );
      warnOfMissing(missingPhotos);
      console.log(`Backed up to ${folder}`);
    },

    async restore(settings, source) {
      if (!source) throw new OperatorError('Name the backup’s folder: restore FOLDER');
      const { replaced, missingPhotos } = await restore(settings, resolve(source));
      warnOfMissing(missingPhotos);
      console.log(`Restored. What was there before is in ${replaced}`);
      console.log(
        'Everyone has to sign in again. Keepers confirm their volunteers and publish again.',
      );
    },

    async 'reset-link'(settings, email) {
      if (!email) throw new OperatorError('Name the account: reset-link EMAIL');
      requireDatabase(settings);
      const path = await usingDatabase(settings, async (db) => {
        const user = await findUser(db, 'email', email.trim().toLowerCase());
        if (!user) throw new OperatorError(`No account has the address ${email}.`);
        return issueResetPath(db, user.id);
      });
      console.error(`This link works once, for ${RESET_HOURS} hours:`);
      console.log(originOf(settings) + path);
    },
  }),
);
