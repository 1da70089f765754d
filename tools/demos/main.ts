// Usage: npm run demos -- [--preview [--size PX] | --check | --index] [slug…]
import { parseArgs } from 'node:util';
import { findDefects } from './checks/findDefects';
import { DEMO_SLUGS, getDemo } from './exercises';
import { writeAssetIndex } from './output/writeAssetIndex';
import { writeAssets } from './output/writeAssets';
import { writePreview } from './output/writePreview';

const { values, positionals: slugs } = parseArgs({
  allowPositionals: true,
  options: {
    preview: { type: 'boolean' },
    size: { type: 'string', default: '260' },
    check: { type: 'boolean' },
    index: { type: 'boolean' },
  },
});
const demos = (slugs.length > 0 ? slugs : DEMO_SLUGS).map(getDemo);

function reportDefects(): void {
  for (const demo of demos)
    for (const defect of findDefects(demo)) {
      console.error(`${demo.slug}: ${defect}`);
      process.exitCode = 1;
    }
}

async function renderDemos(): Promise<void> {
  for (const demo of demos) {
    const startUsage = process.cpuUsage();
    const byteCount = await writeAssets(demo);
    const { user, system } = process.cpuUsage(startUsage);
    const cpuSec = (user + system) / 1e6;
    console.log(`${demo.slug}: ${Math.round(byteCount / 1000)} KB, ${cpuSec.toFixed(1)} s of CPU`);
  }
  writeAssetIndex();
}

async function runCommand(): Promise<void> {
  if (values.index) {
    writeAssetIndex();
    return;
  }
  reportDefects();
  if (values.preview) console.log(await writePreview(demos, Number(values.size)));
  else if (!values.check) await renderDemos();
}

void runCommand();
