<resources>
    <bool name="has_light_system_bars">false</bool>
</resources>
