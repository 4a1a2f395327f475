import { Inject, Injectable } from '@nestjs/common';
import { ConnectionError, type Sql } from '../../common/database/connections';
import { Database } from '../../common/database/database';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { Vault } from './vault';
import { secretChecks } from './vault.tables';

const name = 'TICKET_SECRET';

/** Under a mistyped secret every rider would be signed out, into an empty account. */
@Injectable()
export class SecretCheck {
  constructor(
    private readonly vault: Vault,
    database: Database,
    @Inject(SETTINGS) settings: Settings,
  ) {
    if (settings.TICKET_SECRET) database.checks.push((sql) => this.check(sql));
  }

  private async check(sql: Sql): Promise<void> {
    const value = this.vault.hash(['secret check']);
    await sql.insert(secretChecks).values({ name, value }).onConflictDoNothing();
    const [first] = await sql.select().from(secretChecks);
    if (first!.value === value) return;
    throw new ConnectionError(`${name} is not the one that this database was written with.`, true);
  }
}
