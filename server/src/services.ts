import { PasswordGuard } from './accounts/passwords';
import type { Db } from './database/tables';
import { Mailer } from './mail/mailer';
import { PhotoStore } from './photos/photoStore';
import { Cemeteries } from './records/cemeteries';
import type { Settings } from './settings';

/** What the routes of one running server share. */
export interface Services {
  settings: Settings;
  db: Db;
  cemeteries: Cemeteries;
  passwords: PasswordGuard;
  photos: PhotoStore;
  mailer: Mailer;
}

export function createServices(settings: Settings, db: Db): Services {
  return {
    settings,
    db,
    cemeteries: new Cemeteries(db),
    passwords: new PasswordGuard(settings),
    photos: new PhotoStore(settings.dataDir),
    mailer: new Mailer(settings),
  };
}
