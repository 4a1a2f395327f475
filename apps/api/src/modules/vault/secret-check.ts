import { Inject, Injectable } from '@nestjs/common';
import { DatabaseConnectionError, type DrizzleDatabase } from '../../common/database/connections';
import { Database } from '../../common/database/database';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { accounts } from '../accounts/accounts.tables';
import { tickets } from '../tickets/tickets.tables';
import { readGeneratedSecret, secretFileIn } from './secret-file';
import { Vault } from './vault';
import { secretChecks } from './vault.tables';

const name = 'TICKET_SECRET';

/** Under another secret every rider would be signed out, into an empty account. */
@Injectable()
export class SecretCheck {
  constructor(
    private readonly vault: Vault,
    private readonly database: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    database.checks.push(async (sql) => {
      // A server that only serves boards never needs to make a secret.
      if (
        settings.TICKET_SECRET ||
        (await sql.$count(secretChecks)) ||
        (await sql.$count(accounts))
      )
        await this.check(sql);
    });
  }

  /** Ties the database to this secret, a generated one too. Call it before making an account. */
  record(): Promise<void> {
    return this.database.run((sql) => this.check(sql));
  }

  private async check(sql: DrizzleDatabase): Promise<void> {
    const value = this.vault.hash(['secret check']);
    if ((await sql.$count(secretChecks)) === 0 && (await this.fitsStoredData(sql)))
      await sql.insert(secretChecks).values({ name, value }).onConflictDoNothing();
    const [recorded] = await sql.select().from(secretChecks);
    if (recorded?.value === value) return;
    throw new DatabaseConnectionError(
      `${name} is not the one that this database was written with. Set it to that one. If the server ran without ${name}, that is the content of ${secretFileIn(this.settings.DATA_DIR)} on the machine where it ran.`,
      true,
    );
  }

  /** Checks a database that has not recorded its secret: by a ticket, or else by the secret file. */
  private async fitsStoredData(sql: DrizzleDatabase): Promise<boolean> {
    if ((await sql.$count(accounts)) === 0) return true;
    const [ticket] = await sql.select().from(tickets).limit(1);
    if (!ticket) {
      const { TICKET_SECRET, DATA_DIR } = this.settings;
      return !TICKET_SECRET || TICKET_SECRET === (readGeneratedSecret(DATA_DIR) ?? TICKET_SECRET);
    }
    try {
      this.vault.open(['ticket', ticket.id], ticket.sealed);
      return true;
    } catch {
      return false;
    }
  }
}
