<resources>
  <color name="brand">#0F766E</color>
  <color name="accent">@color/brand</color>
  <color name="page">#F8FAFC</color>
  <color name="text">#0F172A</color>
  <bool name="is_page_light">true</bool>
</resources>
