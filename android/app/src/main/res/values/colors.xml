<resources>
  <color name="window_background">#0F0E17</color>
</resources>
