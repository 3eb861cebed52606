export const HELP = `Usage: cemetery-plot-records [COMMAND]

With no command, it serves the app and its API.

Commands:
  backup [FOLDER]    Copy the database and photos into a new folder. The server may be running.
  restore FOLDER     Replace the database with a backup's, and sign everyone out.
  reset-link EMAIL   Print a link that sets a new password for an account.
  --help, --version

Settings, as environment variables:
  PORT               3000
  HOST               127.0.0.1; use 0.0.0.0 to let other devices connect
  DATA_DIR           ./data; holds the SQLite database, photos and backups
  DATABASE_URL       postgres://… to use PostgreSQL in place of SQLite
  PUBLIC_URL         The address that people reach the server at, for links
  SMTP_URL           smtp://… or smtps://… to send invitations and reset links
  MAIL_FROM          The sender of that mail
  TRUST_PROXY        The addresses of a proxy in front, separated by commas
  BACKUP_DIR         DATA_DIR/backups
  BACKUP_KEEP        14 daily backups, with SQLite; 0 turns them off
  RATE_LIMIT_FACTOR  1; multiplies every rate limit
  SENTRY_DSN         Where the app sends crash reports; none are sent without it`;
