<resources>
  <color name="accent">#FFB65C</color>
  <color name="background">#1C1C1E</color>
</resources>
