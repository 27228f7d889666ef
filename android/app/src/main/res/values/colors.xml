<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="night">#0E1218</color>
  <color name="emerald">#46A081</color>
  <color name="bone">#E8E5DE</color>
</resources>
