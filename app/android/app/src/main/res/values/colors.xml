<resources>
    <color name="brand_navy">#0d2647</color>
    <color name="sos_red">#dc2626</color>
    <color name="accent">#0d2647</color>
    <color name="window_background">#f5f7fa</color>
</resources>
