<resources>
  <string name="app_name">Dozemark</string>
  <string name="playback_channel">Playback</string>
  <string name="play">Play</string>
  <string name="pause">Pause</string>
  <string name="skip_backward">Back %d seconds</string>
  <string name="skip_forward">Forward %d seconds</string>
</resources>
