<resources>
    <color name="brand">#0574AD</color>
    <color name="app_bar_background">#0574AD</color>
    <color name="page_background">#FFFFFF</color>
    <color name="primary">#0574AD</color>
</resources>
