package com.gatefold.app.sos

import kotlin.system.exitProcess

private fun createDetector(pattern: PressPattern?): PressPatternDetector = PressPatternDetector().also { it.pattern = pattern }

/** Presses and releases the key at each time, and returns the times of the presses that triggered. */
private fun PressPatternDetector.pressKey(vararg timesMs: Int): List<Int> =
    timesMs.filter { timeMs -> handleKeyDown(timeMs.toLong(), 0) or handleKeyUp(timeMs + 50L) }

private fun <T> assertEquals(
    expected: T,
    actual: T,
) = check(expected == actual) { "expected $expected, actual $actual" }

private val testCases: Map<String, () -> Unit> =
    mapOf(
        "triggers on presses at 0, 1000 and 2000 ms" to {
            assertEquals(listOf(2000), createDetector(PressPattern.TRIPLE_PRESS).pressKey(0, 1000, 2000))
        },
        "does not trigger on presses at 0, 1000 and 2001 ms" to {
            assertEquals(emptyList(), createDetector(PressPattern.TRIPLE_PRESS).pressKey(0, 1000, 2001))
        },
        "slides the window past an expired press" to {
            assertEquals(listOf(2500), createDetector(PressPattern.TRIPLE_PRESS).pressKey(0, 1000, 2001, 2500))
        },
        "requires three new presses after a trigger" to {
            assertEquals(listOf(400, 1000), createDetector(PressPattern.TRIPLE_PRESS).pressKey(0, 200, 400, 600, 800, 1000))
        },
        "does not count auto-repeat events as presses" to {
            val detector = createDetector(PressPattern.TRIPLE_PRESS)
            assertEquals(0, (0..60).count { repeatCount -> detector.handleKeyDown(repeatCount * 50L, repeatCount) })
            assertEquals(false, detector.handleKeyUp(3050))
        },
        "does not trigger while the feature is disabled" to {
            val detector = createDetector(null)
            assertEquals(emptyList(), detector.pressKey(0, 100, 200))
            detector.handleKeyDown(1000, 0)
            assertEquals(false, detector.handleTimeout(3000))
        },
        "discards presses recorded before the feature was disabled" to {
            val detector = createDetector(PressPattern.TRIPLE_PRESS)
            detector.pressKey(0, 100)
            detector.pattern = null
            detector.pattern = PressPattern.TRIPLE_PRESS
            assertEquals(emptyList(), detector.pressKey(200))
        },
        "keeps presses when the same pattern is assigned again" to {
            val detector = createDetector(PressPattern.TRIPLE_PRESS)
            detector.pressKey(0, 100)
            detector.pattern = PressPattern.TRIPLE_PRESS
            assertEquals(listOf(200), detector.pressKey(200))
        },
        "triggers once when the key is held for 2000 ms" to {
            val detector = createDetector(PressPattern.LONG_PRESS)
            assertEquals(false, detector.handleKeyDown(0, 0))
            assertEquals(false, detector.handleTimeout(1999))
            assertEquals(true, detector.handleTimeout(2000))
            assertEquals(false, detector.handleKeyUp(5000))
        },
        "does not move the long press deadline on auto-repeat" to {
            val detector = createDetector(PressPattern.LONG_PRESS)
            detector.handleKeyDown(0, 0)
            detector.handleKeyDown(500, 1)
            assertEquals(2000L, detector.timeoutDeadlineMs)
        },
        "does not trigger when the key is released after 1999 ms" to {
            val detector = createDetector(PressPattern.LONG_PRESS)
            detector.handleKeyDown(0, 0)
            assertEquals(false, detector.handleKeyUp(1999))
            assertEquals(false, detector.handleTimeout(2000))
        },
        "triggers on release when the timeout callback is late" to {
            val detector = createDetector(PressPattern.LONG_PRESS)
            detector.handleKeyDown(0, 0)
            assertEquals(true, detector.handleKeyUp(2100))
        },
        "ignores a triple press when the pattern is a long press" to {
            assertEquals(emptyList(), createDetector(PressPattern.LONG_PRESS).pressKey(0, 100, 200))
        },
    )

// A main function needs only the Kotlin compiler; a Gradle unit test would need the Android SDK.
fun main() {
    val failureCount =
        testCases.count { (title, runTest) ->
            val error = runCatching(runTest).exceptionOrNull()
            println(if (error == null) "PASS $title" else "FAIL $title: ${error.message}")
            error != null
        }
    if (failureCount > 0) exitProcess(1)
}
