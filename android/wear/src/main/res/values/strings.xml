<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name" translatable="false">Dozemark</string>

  <string name="connecting_title">Connecting</string>
  <string name="connecting_message">Looking for your phone.</string>
  <string name="unreachable_title">Can’t reach your phone</string>
  <string name="unreachable_message">Keep it nearby, with Bluetooth on.</string>
  <string name="update_title">Update Dozemark</string>
  <string name="update_message">Your phone and your watch need the same version.</string>
  <string name="no_book_title">No book yet</string>
  <string name="no_book_message">Choose a book in Dozemark on your phone.</string>

  <string name="play">Play</string>
  <string name="pause">Pause</string>
  <string name="skip_backward">Back %d seconds</string>
  <string name="skip_forward">Forward %d seconds</string>
  <string name="volume">Volume</string>
  <string name="volume_up">Volume up</string>
  <string name="volume_down">Volume down</string>
  <string name="check_phone">Check your phone</string>

  <string name="night_on">Night on</string>
  <string name="night_on_with_bpm">Night on · %d bpm</string>
  <string name="night_paused">Night paused</string>
  <string name="night_start">Start night</string>
  <string name="night_end">End night</string>
  <string name="night_locked">Auto-pause is part of Premium. See Dozemark on your phone.</string>
  <string name="night_notification">Your book pauses when you fall asleep.</string>

  <string name="permission_needed">Access needed</string>
  <string name="permission_message">Auto-pause needs your heart rate. Allow it all the time under Permissions.</string>
  <string name="permission_open_settings">Open settings</string>

  <string name="timer_title">Sleep timer</string>
  <string name="timer_minutes">%d min</string>
  <string name="timer_end_of_chapter">End of chapter</string>
  <string name="timer_remaining">%d min left</string>
  <string name="timer_cancel">Cancel timer</string>
</resources>
