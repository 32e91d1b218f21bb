import { SCENARIOS, type Scenario } from './scenarios';

/** Returns null if launchUrl has no scenario parameter. Throws if the name is unknown. */
export function findLaunchScenario(launchUrl: string | null): Scenario | null {
  const name = launchUrl ? new URL(launchUrl).searchParams.get('scenario') : null;
  if (name === null) return null;

  const scenariosByName = new Map<string, Scenario>(Object.entries(SCENARIOS));
  const scenario = scenariosByName.get(name);
  if (!scenario) {
    const validNames = [...scenariosByName.keys()].join(', ');
    throw new Error(`Unknown scenario "${name}" in the launch URL. Expected one of: ${validNames}`);
  }
  return scenario;
}
