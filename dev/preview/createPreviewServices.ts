import { createFakeServices } from '@test/fakes/createFakeServices';
import { createAppContext } from '@/application/createAppContext';
import type { Services } from '@/services/Services';
import { getScenario } from '../scenarios/scenarios';
import { applyConditions } from './conditions';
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
  applyConditions(services, new URL(location.href).searchParams.getAll('condition'));

  return { ...services, logError: (error) => console.info('Handled error:', error) };
}
