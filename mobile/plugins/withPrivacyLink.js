const { withMainActivity } = require('expo/config-plugins');

const { PRIVACY_LINK } = require('../constants/links');

// Health Connect asks for the privacy text with an action and no address: the first up to Android
// 13, the second from 14. React Native passes on only a VIEW intent that has an address.
const ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];

const ON_CREATE = /^ *override fun onCreate\(.*\{$/m;

const editOnCreate = (opening) => `  private fun linkToPrivacy(request: android.content.Intent) {
    if (request.action in listOf(${ACTIONS.map((action) => `"${action}"`).join(', ')})) {
      request.action = android.content.Intent.ACTION_VIEW
      request.data = android.net.Uri.parse("${PRIVACY_LINK}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    linkToPrivacy(intent)
    super.onNewIntent(intent)
  }

${opening}
    linkToPrivacy(intent)`;

/** Turns Health Connect's request for the privacy text into a link that the app can hear. */
exports.withPrivacyLink = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('linkToPrivacy')) return mod;
    if (!ON_CREATE.test(contents) || contents.includes('onNewIntent')) {
      throw new Error('MainActivity has changed shape. Update plugins/withPrivacyLink.js.');
    }
    mod.modResults.contents = contents.replace(ON_CREATE, editOnCreate);
    return mod;
  });
