import Constants from 'expo-constants';
import * as v from 'valibot';

const httpsUrlSchema = v.pipe(v.string(), v.regex(/^https:\/\/\S+$/, 'must be an https:// URL'));

const tileUrlTemplateSchema = v.pipe(
  httpsUrlSchema,
  v.check(
    (template) => ['{z}', '{x}', '{y}'].every((placeholder) => template.includes(placeholder)),
    'must contain {z}, {x} and {y}',
  ),
);

const settingsSchema = v.object(
  {
    FINDLING_FIREBASE_API_KEY: v.string(),
    FINDLING_FIREBASE_PROJECT_ID: v.string(),
    FINDLING_FIREBASE_APP_ID: v.string(),
    FINDLING_TERMS_URL: httpsUrlSchema,
    FINDLING_PRIVACY_URL: httpsUrlSchema,
    FINDLING_CONTACT_EMAIL: v.pipe(v.string(), v.email('must be an email address')),
    FINDLING_STREET_TILE_URL_TEMPLATE: v.optional(tileUrlTemplateSchema),
    FINDLING_STREET_TILE_ATTRIBUTION: v.optional(v.string()),
  },
  'is not set',
);

function parseSettings(settings) {
  const { success, output, issues } = v.safeParse(settingsSchema, settings);
  if (success) return output;
  const problems = issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid build settings: ${problems.join('; ')}. See .env.example.`);
}

/** Returns the app's `config` from the settings that app.config.js embedded at build time. */
export function readConfig() {
  const { extra, version } = Constants.expoConfig;
  const settings = parseSettings(extra.settings);
  const projectId = settings.FINDLING_FIREBASE_PROJECT_ID;
  return {
    firebase: {
      apiKey: settings.FINDLING_FIREBASE_API_KEY,
      projectId,
      appId: settings.FINDLING_FIREBASE_APP_ID,
    },
    functionsUrl: `https://us-central1-${projectId}.cloudfunctions.net`,
    streetTileUrlTemplate: settings.FINDLING_STREET_TILE_URL_TEMPLATE,
    streetTileAttribution: settings.FINDLING_STREET_TILE_ATTRIBUTION,
    operator: {
      termsUrl: settings.FINDLING_TERMS_URL,
      privacyUrl: settings.FINDLING_PRIVACY_URL,
      contactEmail: settings.FINDLING_CONTACT_EMAIL,
    },
    appVersion: version,
  };
}
