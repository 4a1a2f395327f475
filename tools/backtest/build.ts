import { bundle } from '@rail/config/bundle';

void bundle({ entries: ['src/main.ts'], assets: [] });
