import { createFakeServices } from '@test/fakes/createFakeServices';
import { waitForPaint } from '@/adapters/waitForPaint';
import { createAppContext } from '@/application/createAppContext';
import type { Services } from '@/services/Services';
import { applyConditions } from '../conditions/applyConditions';
import { getScenario } from '../scenarios/scenarios';
import { browserDocumentExchange } from '../standIns/browserDocumentExchange';
import { installBackupStandIns } from '../standIns/installBackupStandIns';
import { installImageStandIns } from '../standIns/installImageStandIns';
import { installPhotoStandIns } from '../standIns/installPhotoStandIns';
import { openPersistentDatabase } from './persistentDatabase';

/** Returns the `scenario` query parameter and removes it from the address, so a reload keeps the data. */
function takeScenarioName(): string | null {
  const url = new URL(location.href);
  const name = url.searchParams.get('scenario');
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return name;
}

/** Creates the stand-in services of the browser preview from the fakes that the tests use. */
export async function createPreviewServices(): Promise<Services> {
  const scenarioName = takeScenarioName();
  const loadScenario = scenarioName === null ? undefined : getScenario(scenarioName);
  const { connection, saveDatabase, scheduleSave } = await openPersistentDatabase(
    loadScenario !== undefined,
  );
  const services = createFakeServices(connection);
  Object.assign(services.documentExchange, browserDocumentExchange);
  services.waitForPaint = waitForPaint;
  installImageStandIns(services);
  await installPhotoStandIns(services);
  await installBackupStandIns(services);

  if (loadScenario) {
    await loadScenario(await createAppContext(services));
    await saveDatabase();
  }
  connection.onExecute = (source) => {
    if (source.toLowerCase() === 'commit') scheduleSave();
  };
  document.addEventListener('visibilitychange', () =>
    services.appLifecycle.setIsInForeground(!document.hidden),
  );
  await applyConditions(services, new URL(location.href).searchParams.getAll('condition'));

  return { ...services, logError: (error) => console.info('Handled error:', error) };
}
