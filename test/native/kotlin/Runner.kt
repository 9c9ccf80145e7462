// Lets the JavaScript tests call the Kotlin core. Its argument names a command, each line of its input
// holds that command's tab-separated fields, and it prints a line for each.

import app.rimlight.glance.core.CountdownChoice
import app.rimlight.glance.core.Glance
import app.rimlight.glance.core.GlanceFolder
import app.rimlight.glance.core.GlanceView
import app.rimlight.glance.core.SpokenRequest
import app.rimlight.glance.core.StartedCountdown
import app.rimlight.glance.core.Vocabulary
import app.rimlight.glance.core.answerAt
import app.rimlight.glance.core.countdownAt
import app.rimlight.glance.core.nextChange
import app.rimlight.glance.core.openGlance
import app.rimlight.glance.core.openWatchParcel
import app.rimlight.glance.core.packForWatch
import app.rimlight.glance.core.planCountdown
import app.rimlight.glance.core.stepTowards
import app.rimlight.glance.core.sunOnArc
import app.rimlight.glance.core.understand
import app.rimlight.glance.core.viewAt
import app.rimlight.glance.core.viewsFrom
import com.google.gson.GsonBuilder
import java.io.File

private val gson = GsonBuilder().serializeNulls().create()
private val opened = mutableMapOf<Pair<String, String>, Glance>()

private val STATES = mapOf(
  GlanceView.Reason.LOCKED to "locked",
  GlanceView.Reason.NO_PLACE to "noPlace",
  GlanceView.Reason.EXPIRED to "expired",
)

private val JSON_COMMANDS: Map<String, (List<String>) -> Any?> = mapOf(
  "open" to { (folder) -> open(folder) },
  "write" to { (folder, file, text) -> filesIn(folder).write(file, text) },
  "keepOnly" to { (folder, file) -> filesIn(folder).keepOnly(listOf(file)) },
  "nextChange" to { (folder, now) -> open(folder).nextChange(now.toDouble(), needsPremium = true) },
  "lateAlarms" to { (target, lateness) -> lateAlarms(target.toDouble(), lateness.toDouble()) },
  "countdown" to ::countdown,
  "understand" to ::understand,
  "parcelSize" to { (folder) -> packForWatch(filesIn(folder)::read)?.size },
  "openParcel" to { (folder) -> openWatchParcel(packForWatch(filesIn(folder)::read)) },
  "openBytes" to { (text) -> openWatchParcel(text.toByteArray()) },
  "watchEntries" to { (folder, now) -> watchEntries(open(folder), now.toDouble()) },
)

private fun filesIn(folder: String) = GlanceFolder(File(folder))

private fun open(folder: String, placeId: String = ""): Glance =
  opened.getOrPut(folder to placeId) { openGlance(filesIn(folder)::read, placeId.ifEmpty { null }) }

/** The line that test/native/support/parity.mjs describes. */
private fun parity(fields: List<String>): String {
  val (folder, placeId, time, needsPremium, question) = fields
  val glance = open(folder, placeId)
  val now = time.toDouble()
  val view = glance.viewAt(now, needsPremium == "1")
  val ready = view as? GlanceView.Ready
  val sun = ready?.day?.sunOnArc(now)
  val state = when (view) {
    is GlanceView.Open -> "open"
    is GlanceView.Blocked -> STATES[view.reason]
    is GlanceView.Ready -> "ready"
  }
  return listOf(
    state,
    (view as? GlanceView.Blocked)?.notice?.title,
    ready?.frame?.from,
    ready?.frame?.target,
    ready?.frame?.summary,
    ready?.frame?.sky?.score,
    ready?.day?.from,
    sun?.x,
    sun?.y,
    glance.countdownAt(now)?.start,
    glance.answerAt(question, now),
  ).joinToString("\t") { it?.toString().orEmpty() }
}

/** When each alarm comes from time 0, if the system adds `lateness` to every wait of 10 s or more. */
private fun lateAlarms(target: Double, lateness: Double): List<Double> = generateSequence(0.0) { now ->
  val wait = stepTowards(target, now) - now
  val delay = if (wait < 10) 0.0 else wait * lateness
  (now + wait + delay).takeIf { now < target }
}.drop(1).toList()

private fun countdown(fields: List<String>): Map<String, Any?> {
  val (folder, now, placeId, until, stoppedAt) = fields
  val started = if (placeId.isEmpty()) null else StartedCountdown(placeId, until.toDouble())
  val choice = CountdownChoice(started, stoppedAt.toDouble())
  val plan = planCountdown(filesIn(folder)::read, choice, now.toDouble())
  val stage = plan.stage?.let { mapOf("placeId" to it.place.id, "title" to it.title, "target" to it.target) }
  return mapOf("stage" to stage, "nextChange" to plan.nextChange)
}

private fun understand(fields: List<String>): Any {
  val (folder, vocabulary, said) = fields
  val request = open(folder).understand(said, gson.fromJson(vocabulary, Vocabulary::class.java))
  return request as? SpokenRequest.Asked ?: request.toString()
}

private fun watchEntries(glance: Glance, now: Double) = glance.viewsFrom(now).take(200).toList().map {
  mapOf("from" to it.from, "until" to it.until, "title" to (it.view as? GlanceView.Ready)?.frame?.title)
}

private fun resultOf(command: String, fields: List<String>): String =
  if (command == "parity") parity(fields) else gson.toJson(JSON_COMMANDS.getValue(command)(fields))

fun main(arguments: Array<String>) {
  val command = arguments.single()
  System.out.bufferedWriter().use { output ->
    System.`in`.bufferedReader().forEachLine { output.appendLine(resultOf(command, it.split("\t"))) }
  }
}
