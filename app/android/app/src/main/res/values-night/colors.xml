<resources>
    <color name="accent">#f5a623</color>
    <color name="window_background">#0b1523</color>
</resources>
