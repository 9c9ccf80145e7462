const { CodeGenerator, withMainActivity } = require('expo/config-plugins')

const FORGET_OLD_LINK = `    val fromRecents = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || fromRecents != 0) intent.data = null`

/** Android hands a rebuilt activity the link that first started it, which must not open again. */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: FORGET_OLD_LINK,
      anchor: /override fun onCreate\(/,
      offset: 1,
      tag: 'rimlight-links',
      comment: '//',
    }).contents
    return activity
  })
