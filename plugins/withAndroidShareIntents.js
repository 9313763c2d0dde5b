const { AndroidConfig, withMainActivity } = require('expo/config-plugins');

const { insertCode } = require('./insertCode');

const IMPORTS = ['android.content.Intent', 'com.facebook.react.ReactApplication'];

const METHODS = `\
  // expo-share-intent drops the text of an image share, which loses a link sent with cover art.
  private fun preferSharedLink(shareIntent: Intent) {
    val text = shareIntent.getStringExtra(Intent.EXTRA_TEXT) ?: return
    if (shareIntent.action == Intent.ACTION_SEND && Regex("https?://").containsMatchIn(text)) {
      shareIntent.setType("text/plain")
    }
    // A browser sends a bare link's title as the subject, which expo-share-intent does not read.
    val subject = shareIntent.getStringExtra(Intent.EXTRA_SUBJECT) ?: return
    if (!shareIntent.hasExtra(Intent.EXTRA_TITLE) && text.none { it.isWhitespace() }) {
      shareIntent.putExtra(Intent.EXTRA_TITLE, subject)
    }
  }

  // Android restores an activity with its first intent, whose share or link was already handled.
  private fun prepareLaunchIntent(savedInstanceState: Bundle?) {
    val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      setIntent(Intent.makeMainActivity(componentName))
    } else {
      preferSharedLink(intent)
    }
  }

  override fun onNewIntent(intent: Intent) {
    preferSharedLink(intent)
    super.onNewIntent(intent)
    // After process death a share arrives before React has started and would be dropped, so the
    // task restarts with the share as its launch intent.
    val hasReactStarted = (application as ReactApplication).reactHost?.currentReactContext != null
    if (intent.type != null && !hasReactStarted) {
      val launchIntent = Intent(intent).setComponent(componentName)
      launchIntent.addFlags(Intent.FLAG_ACTIVITY_NEW_TASK or Intent.FLAG_ACTIVITY_CLEAR_TASK)
      startActivity(launchIntent)
    }
  }
`;

const INSERTIONS = [
  { anchor: 'override fun onCreate(', code: METHODS },
  { anchor: 'super.onCreate(', code: '    prepareLaunchIntent(savedInstanceState)' },
];

/** Makes MainActivity pass each share to expo-share-intent exactly once, with its link. */
function withAndroidShareIntents(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    let source = AndroidConfig.CodeMod.addImports(modResults.contents, IMPORTS, false);
    for (const insertion of INSERTIONS) {
      source = insertCode({ ...insertion, source, fileName: modResults.path });
    }
    modResults.contents = source;
    return modConfig;
  });
}

module.exports = { withAndroidShareIntents };
