<resources>
    <bool name="has_light_system_bars">true</bool>
</resources>
