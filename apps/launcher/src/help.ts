export const HELP = `Usage: rail-ticket-departures [command]

Serves live rail departures, tickets and the app's web build on one port.

Commands:
  (none)         The backend when OPERATOR is set, otherwise the stand-in
  stand-in       A made-up railway and ticket office
  backfill DIR   Record history from a folder of saved GTFS-Realtime files
  check-office RECEIPT EMAIL
                 Check the ticket office at TICKET_OFFICE_URL. Activates one test ticket
  backtest       Replay recorded history, and print how often predictions were right

Options:
  -h, --help     Show this text
  -v, --version  Show the version

Settings are environment variables:
  PORT, HOST       Where to listen (3000, 127.0.0.1)
  OPERATOR         gtfs (any standard feed), mnr (Metro-North) or njt (NJ TRANSIT)
  GTFS_SOURCE      The timetable: a zip, a folder or a URL
  GTFS_RT_SOURCES  Live feeds: files or URLs, comma-separated
  DATA_DIR         The embedded database and the last good timetable (.data)
  DATABASE_URL     PostgreSQL, in place of the embedded database

The package's docs/running.md lists the rest, and docs/deployment.md those for production.`;
