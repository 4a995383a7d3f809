<resources>
  <color name="accent">#2DD4BF</color>
  <color name="page">#0F172A</color>
  <color name="text">#F8FAFC</color>
  <bool name="is_page_light">false</bool>
</resources>
