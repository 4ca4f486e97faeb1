<resources>
    <color name="app_bar_background">#06364F</color>
    <color name="page_background">#090909</color>
    <color name="primary">#3FB9F2</color>
</resources>
