export const clipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText: (text) => navigator.clipboard.writeText(text),
};

/** Stands in for a native effect that a browser does not have. */
async function skipEffect() {}

export const haptics = { notifySuccess: skipEffect, notifySelection: skipEffect };

export function createNetwork({ conditions }) {
  return {
    subscribe(listener) {
      listener(!conditions.getState().isAirplaneMode);
      return conditions.subscribe(({ isAirplaneMode }, previousConditions) => {
        if (isAirplaneMode !== previousConditions.isAirplaneMode) listener(!isAirplaneMode);
      });
    },
  };
}

export function createShares({ shares, systemEvents }) {
  return {
    subscribe: shares.subscribe,
    returnToSourceApp: () => systemEvents.emit({ text: 'Returned to the sharing app' }),
    shareText: (text) => systemEvents.emit({ text: `Shared ${text}` }),
  };
}

export function createSystem({ deepLinks, systemEvents }) {
  return {
    openSettings: () => systemEvents.emit({ text: 'Opened Settings' }),
    openUrl: (url) => systemEvents.emit({ text: `Opened ${url}` }),
    getInitialUrl: async () => null,
    subscribeToUrls: deepLinks.subscribe,
    usesMetricUnits: () => true,
    hideSplashScreen: skipEffect,
    setAppearance: skipEffect,
  };
}
