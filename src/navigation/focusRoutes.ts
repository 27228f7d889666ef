import { focusOf, type State } from '../services/state';

interface NamedRoute {
  name: string;
}

const FOCUS_ROUTES = ['Timer', 'Interstitial', 'JournalPrompt'];
const FORM_ROUTES = ['Plan', 'EditEntry'];

/** Where the app opens. Onboarding goes on from a plan that is already saved. */
export function startingRoutes({ plan, preferences }: State): NamedRoute[] {
  if (preferences.onboardingDone) {
    return [{ name: 'Tabs' }];
  }
  return [{ name: plan ? 'ReminderStep' : 'Welcome' }];
}

/**
 * The stack with the services' focus on top. When the focus ends the app is
 * back at Home, unless that would close a form or cut onboarding short.
 */
export function withFocus(routes: NamedRoute[], state: State): NamedRoute[] {
  const focus = focusOf(state);
  const beneath = routes.filter(({ name }) => !FOCUS_ROUTES.includes(name));
  if (focus) {
    const shown = routes.find(({ name }) => name === focus);
    return [...beneath, shown ?? { name: focus }];
  }
  const stays =
    beneath.length === routes.length ||
    !state.preferences.onboardingDone ||
    beneath.some(({ name }) => FORM_ROUTES.includes(name));
  return stays ? beneath : startingRoutes(state);
}
